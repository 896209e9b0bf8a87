import { DeleteAccount } from '../screens/account/DeleteAccount.js';
import { Badge } from '../screens/badges/Badge.js';
import { BadgeEarned } from '../screens/badges/BadgeEarned.js';
import { Reviews } from '../screens/badges/Reviews.js';
import { ChangeArea } from '../screens/find/ChangeArea.js';
import { JobDetail } from '../screens/find/JobDetail.js';
import { Suggestions } from '../screens/find/Suggestions.js';
import { Explainer } from '../screens/help/Explainer.js';
import { HelpCentre } from '../screens/help/HelpCentre.js';
import { NewTicket } from '../screens/help/NewTicket.js';
import { Ticket } from '../screens/help/Ticket.js';
import { Inbox } from '../screens/inbox/Inbox.js';
import { Kyc } from '../screens/kyc/Kyc.js';
import { IncomeStatement } from '../screens/money/IncomeStatement.js';
import { InstantPayout } from '../screens/money/InstantPayout.js';
import { Invoice } from '../screens/money/Invoice.js';
import { PayoutAccount } from '../screens/money/PayoutAccount.js';
import { Payouts } from '../screens/money/Payouts.js';
import { EditProfile } from '../screens/profile/EditProfile.js';
import { Reliability } from '../screens/profile/Reliability.js';
import { AlertCheck } from '../screens/settings/AlertCheck.js';
import { AlertSwitches } from '../screens/settings/AlertSwitches.js';
import { DataNotice } from '../screens/settings/DataNotice.js';
import { PasskeyOffer } from '../screens/settings/PasskeyOffer.js';
import { Passkeys } from '../screens/settings/Passkeys.js';
import { Settings } from '../screens/settings/Settings.js';
import { SignOut } from '../screens/settings/SignOut.js';
import { ActiveJob } from '../screens/work/ActiveJob.js';
import { AskOvertime } from '../screens/work/AskOvertime.js';
import { CancelJob } from '../screens/work/CancelJob.js';
import { FinishJob } from '../screens/work/FinishJob.js';
import { JobChat } from '../screens/work/JobChat.js';
import { RateCustomer } from '../screens/work/RateCustomer.js';
import { Safety } from '../screens/work/Safety.js';
import { ShareInBackground } from '../screens/work/ShareInBackground.js';
import { Tabs } from './Tabs.js';

export const PAGES = {
  Tabs,
  Suggestions,
  ActiveJob,
  JobChat,
  RateCustomer,
  Invoice,
  Payouts,
  PayoutAccount,
  Badge,
  Reviews,
  EditProfile,
  Reliability,
  Kyc,
  Inbox,
  HelpCentre,
  NewTicket,
  Ticket,
  Settings,
  AlertSwitches,
  AlertCheck,
  Passkeys,
  DataNotice,
  DeleteAccount,
};

export const SHEETS = {
  JobDetail,
  ChangeArea,
  ShareInBackground,
  FinishJob,
  AskOvertime,
  CancelJob,
  Safety,
  InstantPayout,
  IncomeStatement,
  BadgeEarned,
  Explainer,
  PasskeyOffer,
  SignOut,
};
