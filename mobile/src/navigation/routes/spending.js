import RecordList from "../../screens/records/RecordList";

export const screens = { RecordList };
export const formScreens = {};
