import SignIn from "../../screens/account/SignIn";

export const signedOutScreens = { SignIn };

export const screens = {};

export const formScreens = {};
