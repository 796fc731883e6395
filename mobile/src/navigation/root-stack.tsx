import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSetting } from '@/hooks/use-app';
import { AboutScreen } from '@/screens/about-screen';
import { AccountScreen } from '@/screens/account-screen';
import { AdjustPageScreen } from '@/screens/adjust-page-screen';
import { BackupScreen } from '@/screens/backup-screen';
import { CaptureScreen } from '@/screens/capture-screen';
import { ComingUpScreen } from '@/screens/coming-up-screen';
import { CoverPageScreen } from '@/screens/cover-page-screen';
import { CreateAccountScreen } from '@/screens/create-account-screen';
import { DocumentDetailScreen } from '@/screens/document-detail-screen';
import { DocumentFormScreen } from '@/screens/document-form-screen';
import { FolderScreen } from '@/screens/folder-screen';
import { ForgotPasswordScreen } from '@/screens/forgot-password-screen';
import { LanguageScreen } from '@/screens/language-screen';
import { LinkDriveScreen } from '@/screens/link-drive-screen';
import { MatchesScreen } from '@/screens/matches-screen';
import { PageViewerScreen } from '@/screens/page-viewer-screen';
import { PaywallScreen } from '@/screens/paywall-screen';
import { PeopleScreen } from '@/screens/people-screen';
import { PileScreen } from '@/screens/pile-screen';
import { PrivacyScreen } from '@/screens/privacy-screen';
import { RecentlyDeletedScreen } from '@/screens/recently-deleted-screen';
import { RestoreFileScreen } from '@/screens/restore-file-screen';
import { RestoreScreen } from '@/screens/restore-screen';
import { SaveToFileScreen } from '@/screens/save-to-file-screen';
import { SendAsPdfScreen } from '@/screens/send-as-pdf-screen';
import { ShareImageScreen } from '@/screens/share-image-screen';
import { SharePdfScreen } from '@/screens/share-pdf-screen';
import { SignInScreen } from '@/screens/sign-in-screen';
import { SpendingScreen } from '@/screens/spending-screen';
import { TagsScreen } from '@/screens/tags-screen';
import { ThemeScreen } from '@/screens/theme-screen';
import { WelcomeScreen } from '@/screens/welcome-screen';
import { Tabs } from './tabs';

/** Welcome stands in the tabs' place, so Back from a restore begun there leads to Home. */
function WelcomeFirst({ children }: { children: ReactNode }) {
  return useSetting('welcomed') ? children : <WelcomeScreen />;
}

export const RootStack = createNativeStackNavigator({
  // Screens are pushed and never presented: on iOS a presented one would lie above the lock.
  screenOptions: {
    headerShown: false,
    animation: 'slide_from_right',
    // Swiping back from anywhere but the edge would fight with dragging a zoomed page.
    fullScreenGestureEnabled: false,
  },
  screens: {
    Tabs: { screen: Tabs, layout: ({ children }) => <WelcomeFirst>{children}</WelcomeFirst> },

    Capture: CaptureScreen,
    // Dragging a corner to the right must not count as swiping back.
    AdjustPage: { screen: AdjustPageScreen, options: { gestureEnabled: false } },
    Pile: PileScreen,
    DocumentForm: DocumentFormScreen,
    DocumentDetail: DocumentDetailScreen,
    PageViewer: PageViewerScreen,
    ComingUp: ComingUpScreen,

    ShareImage: ShareImageScreen,
    SharePdf: SharePdfScreen,
    SendAsPdf: SendAsPdfScreen,
    // Drawing a box from the left edge must not count as swiping back.
    CoverPage: { screen: CoverPageScreen, options: { gestureEnabled: false } },

    Folder: FolderScreen,
    Tags: TagsScreen,
    People: PeopleScreen,
    Matches: MatchesScreen,
    Spending: SpendingScreen,
    RecentlyDeleted: RecentlyDeletedScreen,

    Paywall: PaywallScreen,
    Backup: BackupScreen,
    Restore: RestoreScreen,
    SaveToFile: SaveToFileScreen,
    RestoreFile: RestoreFileScreen,
    Account: AccountScreen,
    SignIn: SignInScreen,
    CreateAccount: CreateAccountScreen,
    ForgotPassword: ForgotPasswordScreen,
    LinkDrive: LinkDriveScreen,
    Language: LanguageScreen,
    Theme: ThemeScreen,
    Privacy: PrivacyScreen,
    About: AboutScreen,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
