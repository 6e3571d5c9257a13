import Currency from "../../screens/account/Currency";
import DeleteAccount from "../../screens/account/DeleteAccount";
import MoveOrphan from "../../screens/account/MoveOrphan";
import Settings from "../../screens/account/Settings";
import SignIn from "../../screens/account/SignIn";
import SignInCode from "../../screens/account/SignInCode";
import SyncStatus from "../../screens/account/SyncStatus";

export const signedOutScreens = { SignIn, SignInCode };
export const screens = { Currency, DeleteAccount, MoveOrphan, Settings, SyncStatus };
export const formScreens = {};
