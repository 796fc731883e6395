import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that sets params on the screen that this one was opened from. */
export function useTellOpener(): (params: object) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (params) => {
    const routes = navigation.getState()?.routes ?? [];
    const opener = routes[routes.findIndex((route) => route.key === key) - 1];
    if (opener) navigation.dispatch({ ...CommonActions.setParams(params), source: opener.key });
  };
}
