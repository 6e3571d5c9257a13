import Currency from "../screens/account/Currency";
import DeleteAccount from "../screens/account/DeleteAccount";
import MoveOrphan from "../screens/account/MoveOrphan";
import Settings from "../screens/account/Settings";
import SignIn from "../screens/account/SignIn";
import SignInCode from "../screens/account/SignInCode";
import SyncStatus from "../screens/account/SyncStatus";
import ContractorDetail from "../screens/contractors/ContractorDetail";
import ContractorForm from "../screens/contractors/ContractorForm";
import Contractors from "../screens/contractors/Contractors";
import Export from "../screens/export/Export";
import ExportAllData from "../screens/export/ExportAllData";
import Import from "../screens/import/Import";
import AttachmentViewer from "../screens/records/AttachmentViewer";
import Camera from "../screens/records/Camera";
import QuickLog from "../screens/records/QuickLog";
import RecordDetail from "../screens/records/RecordDetail";
import RecordList from "../screens/records/RecordList";
import CompleteReminder from "../screens/reminders/CompleteReminder";
import ReminderDetail from "../screens/reminders/ReminderDetail";
import ReminderForm from "../screens/reminders/ReminderForm";
import MissingReceipts from "../screens/spending/MissingReceipts";
import Search from "../screens/units/Search";
import UnitDetail from "../screens/units/UnitDetail";
import UnitForm from "../screens/units/UnitForm";
import MainTabs from "./MainTabs";

// Each key is a route name. The first route of a navigator is its initial one.
export const SIGNED_OUT_SCREENS = { SignIn, SignInCode };

export const SCREENS = {
  MainTabs,
  ContractorDetail,
  Contractors,
  Currency,
  DeleteAccount,
  Export,
  ExportAllData,
  Import,
  MissingReceipts,
  MoveOrphan,
  RecordDetail,
  RecordList,
  ReminderDetail,
  Search,
  Settings,
  SyncStatus,
  UnitDetail,
};

export const FORM_SCREENS = {
  AttachmentViewer,
  Camera,
  CompleteReminder,
  ContractorForm,
  QuickLog,
  ReminderForm,
  UnitForm,
};
