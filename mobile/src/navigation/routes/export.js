import Export from "../../screens/export/Export";
import ExportAllData from "../../screens/export/ExportAllData";

export const screens = { Export, ExportAllData };

export const formScreens = {};
