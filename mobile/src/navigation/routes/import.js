import Import from "../../screens/import/Import";

export const screens = { Import };

export const formScreens = {};
