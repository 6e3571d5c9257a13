import RecordList from "../../screens/records/RecordList";
import MissingReceipts from "../../screens/spending/MissingReceipts";

export const screens = { MissingReceipts, RecordList };
export const formScreens = {};
