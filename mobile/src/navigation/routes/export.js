export const screens = {};

export const formScreens = {};
