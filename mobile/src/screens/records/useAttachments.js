import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "../../context/StoreContext";
import { listAttachments } from "./attachmentTarget";

export function useAttachments(target) {
  return useAppStore(useShallow((state) => listAttachments(state, target)));
}
