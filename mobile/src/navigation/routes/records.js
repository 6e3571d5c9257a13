import AttachmentViewer from "../../screens/records/AttachmentViewer";
import Camera from "../../screens/records/Camera";
import QuickLog from "../../screens/records/QuickLog";
import RecordDetail from "../../screens/records/RecordDetail";

export const screens = { RecordDetail };

export const formScreens = { QuickLog, Camera, AttachmentViewer };
