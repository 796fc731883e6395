import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FoldersScreen } from '@/screens/folders-screen';
import { HomeScreen } from '@/screens/home-screen';
import { SearchScreen } from '@/screens/search-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Folders: FoldersScreen,
    Search: SearchScreen,
    Settings: SettingsScreen,
  },
});
