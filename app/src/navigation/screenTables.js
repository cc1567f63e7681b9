// Every screen, with its title, its web address and the capability that it needs.
import { can } from '@dealer-car-buying/rules/roles';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Handshake from 'lucide-react-native/icons/handshake';
import Inbox from 'lucide-react-native/icons/inbox';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import AlertsScreen from '../screens/account/AlertsScreen';
import BuyingProfileScreen from '../screens/account/BuyingProfileScreen';
import NewPasswordScreen from '../screens/account/NewPasswordScreen';
import SettingsScreen from '../screens/account/SettingsScreen';
import TeamScreen from '../screens/account/TeamScreen';
import AuditTrailScreen from '../screens/admin/AuditTrailScreen';
import DealershipScreen from '../screens/admin/DealershipScreen';
import DealershipsScreen from '../screens/admin/DealershipsScreen';
import ImportDealershipsScreen from '../screens/admin/ImportDealershipsScreen';
import ReportScreen from '../screens/admin/ReportScreen';
import StaffAccountsScreen from '../screens/admin/StaffAccountsScreen';
import ActivateScreen from '../screens/auth/ActivateScreen';
import FirstAdminScreen from '../screens/auth/FirstAdminScreen';
import RecoverPasswordScreen from '../screens/auth/RecoverPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import DealDoneScreen from '../screens/dealer/DealDoneScreen';
import ListingDetailScreen from '../screens/dealer/ListingDetailScreen';
import MyQuotesScreen from '../screens/dealer/MyQuotesScreen';
import NewScreen from '../screens/dealer/NewScreen';
import PassedCarsScreen from '../screens/dealer/PassedCarsScreen';
import QuoteEntryScreen from '../screens/dealer/QuoteEntryScreen';
import ShortlistScreen from '../screens/dealer/ShortlistScreen';
import IntakeScreen from '../screens/intake/IntakeScreen';
import ThreadScreen from '../screens/intake/ThreadScreen';
import ListingEditorScreen from '../screens/listings/ListingEditorScreen';
import RecordAcceptanceScreen from '../screens/listings/RecordAcceptanceScreen';
import StaffListingsScreen from '../screens/listings/StaffListingsScreen';

// Every screen is in the first download, so each opens offline and after the server is upgraded.
const TABS = [
  {
    name: 'New',
    title: 'New',
    path: 'new',
    needs: 'quote',
    icon: Car,
    showsBadge: true,
    component: NewScreen,
  },
  {
    name: 'MyQuotes',
    title: 'My Quotes',
    path: 'quotes',
    needs: 'quote',
    icon: Tag,
    component: MyQuotesScreen,
  },
  {
    name: 'DealDone',
    title: 'Deal Done',
    path: 'deals',
    needs: 'quote',
    icon: Handshake,
    component: DealDoneScreen,
  },
  {
    name: 'Intake',
    title: 'Intake',
    path: 'intake',
    needs: 'runIntake',
    icon: Inbox,
    component: IntakeScreen,
  },
  {
    name: 'StaffListings',
    title: 'Listings',
    path: 'staff/listings',
    needs: 'runIntake',
    icon: Car,
    showsAttention: true,
    component: StaffListingsScreen,
  },
  {
    name: 'Dealerships',
    title: 'Dealerships',
    path: 'staff/dealerships',
    needs: 'runIntake',
    icon: Building,
    component: DealershipsScreen,
  },
  {
    name: 'Report',
    title: 'Report',
    path: 'staff/report',
    needs: 'administer',
    icon: ChartColumn,
    component: ReportScreen,
  },
  {
    name: 'StaffAccounts',
    title: 'Staff',
    path: 'staff/accounts',
    needs: 'administer',
    icon: Users,
    component: StaffAccountsScreen,
  },
];

/** These open over the tabs. `tab` is the one that the sidebar then marks. */
const DETAILS = [
  {
    name: 'PassedCars',
    title: 'Passed cars',
    path: 'passed',
    needs: 'quote',
    component: PassedCarsScreen,
  },
  {
    name: 'Shortlist',
    title: 'Shortlist',
    path: 'shortlist',
    needs: 'quote',
    component: ShortlistScreen,
  },
  {
    name: 'ListingDetail',
    title: 'Listing',
    path: 'listings/:id',
    needs: 'quote',
    component: ListingDetailScreen,
  },
  {
    name: 'QuoteEntry',
    title: 'Quote',
    path: 'listings/:id/quote',
    needs: 'quote',
    component: QuoteEntryScreen,
  },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    needs: 'useAccount',
    component: SettingsScreen,
  },
  {
    name: 'Alerts',
    title: 'Alerts',
    path: 'settings/alerts',
    needs: 'quote',
    component: AlertsScreen,
  },
  {
    name: 'NewPassword',
    title: 'Change password',
    path: 'settings/password',
    needs: 'useAccount',
    component: NewPasswordScreen,
  },
  {
    name: 'BuyingProfile',
    title: 'Buying profile',
    path: 'settings/buying-profile',
    needs: 'editProfile',
    component: BuyingProfileScreen,
  },
  {
    name: 'Team',
    title: 'Team',
    path: 'settings/team',
    needs: 'manageTeam',
    component: TeamScreen,
  },
  {
    name: 'Thread',
    title: 'Thread',
    path: 'intake/:phone',
    needs: 'runIntake',
    tab: 'Intake',
    component: ThreadScreen,
  },
  {
    name: 'ListingEditor',
    title: 'Listing editor',
    path: 'staff/listing/:id?',
    needs: 'runIntake',
    tab: 'StaffListings',
    component: ListingEditorScreen,
  },
  {
    name: 'RecordAcceptance',
    title: 'Record acceptance',
    path: 'staff/listing/:id/accept',
    needs: 'runIntake',
    tab: 'StaffListings',
    component: RecordAcceptanceScreen,
  },
  {
    name: 'Dealership',
    title: 'Dealership',
    path: 'staff/dealership/:id?',
    needs: 'runIntake',
    tab: 'Dealerships',
    component: DealershipScreen,
  },
  {
    name: 'ImportDealerships',
    title: 'Import dealerships',
    path: 'staff/import',
    needs: 'administer',
    tab: 'Dealerships',
    component: ImportDealershipsScreen,
  },
  {
    name: 'Audit',
    title: 'Audit trail',
    path: 'staff/audit',
    needs: 'administer',
    tab: 'StaffAccounts',
    component: AuditTrailScreen,
  },
];

/** An invitation also opens for someone who is signed in, and then replaces their session. */
const ACTIVATE = {
  name: 'Activate',
  title: 'Set your password',
  path: 'activate',
  component: ActivateScreen,
};

const SIGNED_OUT = [
  { name: 'SignIn', title: 'Sign in', path: 'sign-in', component: SignInScreen },
  {
    name: 'RecoverPassword',
    title: 'Forgot password',
    path: 'forgot',
    component: RecoverPasswordScreen,
  },
  {
    name: 'FirstAdmin',
    title: 'Create the first admin',
    path: 'setup',
    component: FirstAdminScreen,
  },
  ACTIVATE,
];

/** The screens of a role, or with no role those for signing in. `home` is the stack's first. */
export function screensFor(role) {
  if (!role) return { home: 'SignIn', tabs: [], stack: SIGNED_OUT };
  const allowed = (screen) => can(role, screen.needs);
  return {
    home: 'Tabs',
    tabs: TABS.filter(allowed),
    stack: [...DETAILS.filter(allowed), ACTIVATE],
  };
}
