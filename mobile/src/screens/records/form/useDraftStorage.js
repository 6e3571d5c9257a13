import { isEqual, noop, throttle } from "es-toolkit";
import { useEffect, useRef } from "react";
import { useDevice } from "../../../context/DeviceContext";
import { useStoreApi } from "../../../context/StoreContext";
import { getDraftFormKey } from "../../../domain/recordDrafts";
import { removeAttachment } from "../attachmentTarget";

// On iOS every write rewrites AsyncStorage's whole manifest, so keystrokes are batched.
const WRITE_DELAY_MS = 300;

/**
 * Keeps the values of `form` in the phone's storage while they differ from their initial values.
 * Storage errors are ignored here: the values are still on screen, and Save reports the error.
 */
export function useDraftStorage({ subscribe, getValues }, draftForm) {
  const store = useStoreApi();
  const { appState } = useDevice();
  const isRemovedRef = useRef(false);
  const scheduleWriteRef = useRef(null);
  const key = getDraftFormKey(draftForm.recordId);

  useEffect(() => {
    function writeDraft() {
      if (isRemovedRef.current) return;
      const values = getValues();
      const value = isEqual(values, draftForm.initialValues) ? null : { ...draftForm, values };
      store.getState().setLocalValue(key, value).catch(noop);
    }

    const scheduleWrite = throttle(writeDraft, WRITE_DELAY_MS, { edges: ["trailing"] });
    scheduleWriteRef.current = scheduleWrite;
    const unsubscribeForm = subscribe({ formState: { values: true }, callback: scheduleWrite });
    const unsubscribeAppState = appState.onChange(scheduleWrite.flush);

    return () => {
      unsubscribeForm();
      unsubscribeAppState();
      scheduleWrite.flush();
    };
  }, [store, appState, subscribe, getValues, draftForm, key]);

  /** Also removes the files of those `draftAttachments` that were not saved. */
  async function removeDraft(draftAttachments) {
    isRemovedRef.current = true;
    const state = store.getState();
    await Promise.all([
      state.setLocalValue(key, null),
      ...draftAttachments.map((attachment) => removeAttachment(state, attachment)),
    ]).catch(noop);
  }

  return { flushDraft: () => scheduleWriteRef.current.flush(), removeDraft };
}
