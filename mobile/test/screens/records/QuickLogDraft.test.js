import { act, screen, waitFor } from "@testing-library/react-native";
import { MAX_UPLOAD_BYTES } from "../../../src/domain/limits";
import { listDrafts } from "../../../src/domain/recordDrafts";
import { enterText, pressControl, pressTab } from "../../support/renderApp";
import { addRecord } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import {
  changeOnOtherPhone,
  createPhoneWithUnits,
  openQuickLog,
  openRecordDetail,
  restartApp,
  takePicture,
  TITLE_LABEL,
} from "./recordSteps";

const DRAFT_NOTICE = /Finish logging your repair/;

let phone;

function pickImages(uris) {
  phone.device.gallery.queueImages(uris);
  return pressControl("Gallery");
}

beforeEach(async () => {
  phone = await createPhoneWithUnits();
});

describe("attachments", () => {
  beforeEach(() => openQuickLog(phone, "Leaking faucet"));

  test("only the marked photo is saved as a receipt", async () => {
    await takePicture();
    await pickImages([phone.device.imageProcessor.putImage()]);
    await pressControl("Photo 2 is a receipt", "checkbox");
    await pressControl("Save repair");

    expect(listRows(phone, "attachments").map(({ kind }) => kind)).toEqual(["photo", "receipt"]);
  });

  test("the camera takes a photo and a receipt in one visit", async () => {
    await pressControl("Camera");
    await pressControl("Take picture");
    await pressTab("Receipt");
    await pressControl("Take picture");

    expect(screen.getByText("1 photo and 1 receipt added")).toBeOnTheScreen();
  });

  test("the camera restarts after it failed to start", async () => {
    await pressControl("Camera");
    act(() => phone.device.camera.getViewfinderProps().onError());
    await pressControl("Retry");

    expect(screen.getByRole("button", { name: "Take picture" })).toBeEnabled();
  });

  test("a picture deleted from the camera's review leaves no file", async () => {
    await pressControl("Camera");
    await pressControl("Take picture");
    await pressControl("Check the last picture");
    await pressControl("Delete photo");
    await pressControl("Delete");

    await screen.findByRole("button", { name: "Take picture", disabled: false });
    expect(phone.device.files.documents.size).toBe(0);
  });

  test("a PDF is saved as a receipt with its name", async () => {
    phone.device.documentPicker.queueDocument("Invoice #7 (final).pdf", "%PDF-1.7");
    await pressControl("PDF");
    await pressControl("Save repair");

    expect(listRows(phone, "attachments")).toMatchObject([
      { kind: "receipt", fileName: "Invoice #7 (final).pdf" },
    ]);
  });

  test("a PDF over the size limit is refused", async () => {
    phone.device.documentPicker.queueDocument(
      "Scan.pdf",
      Buffer.alloc(MAX_UPLOAD_BYTES + 1, "%PDF-"),
    );
    await pressControl("PDF");

    expect(screen.getByRole("alert", { name: /over 20 MB/ })).toBeOnTheScreen();
  });

  test("a 21st attachment is refused", async () => {
    await pickImages(Array.from({ length: 20 }, () => phone.device.imageProcessor.putImage()));
    await pressControl("Camera");

    expect(screen.getByRole("alert", { name: /up to 20 photos and receipts/ })).toBeOnTheScreen();
  });

  test("a damaged image does not stop the rest of a selection", async () => {
    const { putImage } = phone.device.imageProcessor;
    await pickImages([putImage({ bytes: new Uint8Array() }), putImage()]);

    expect(screen.getByRole("alert", { name: /may be damaged/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  });

  test.each([
    ["camera", "Camera"],
    ["gallery", "Gallery"],
  ])("a denied %s permission links to the system settings", async (capability, label) => {
    phone.device[capability].setPermission("denied");
    await pressControl(label);
    await pressControl("Open settings");

    expect(phone.device.linkOpener.openedUrls).toEqual(["app-settings:"]);
  });
});

describe("the draft of a new record", () => {
  beforeEach(() => openQuickLog(phone, "Leaking faucet"));

  test("is offered on Units after termination, with its text and photo", async () => {
    await takePicture();
    phone = await restartApp(phone);
    await pressControl(DRAFT_NOTICE);
    await pressControl("Save repair");

    expect(listRows(phone, "records")).toMatchObject([{ title: "Leaking faucet" }]);
    expect(listRows(phone, "attachments")).toHaveLength(1);
  });

  test("is resumed by Log repair", async () => {
    await waitFor(() => expect(listDrafts(phone.store.getState())).toHaveLength(1));
    await restartApp(phone);
    await pressControl("Log repair");

    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue("Leaking faucet");
  });

  test("is stored as soon as the app goes to the background", async () => {
    await act(async () => phone.device.appState.setForeground(false));

    expect(listDrafts(phone.store.getState())).toMatchObject([{ title: "Leaking faucet" }]);
  });

  test("receives the selection when the app was terminated behind the gallery", async () => {
    const { gallery, imageProcessor } = phone.device;
    gallery.pickImages = () => new Promise(() => {});
    await pressControl("Gallery");
    gallery.queuePendingImages([imageProcessor.putImage()]);

    await restartApp(phone);

    expect(await screen.findByText("Leaking faucet · 1 photo")).toBeOnTheScreen();
  });

  test("is removed by saving", async () => {
    await takePicture();
    await pressControl("Save repair");

    expect(phone.store.getState().localValues).toEqual({});
  });

  test.each(["Close", "Start over"])(
    "is removed with its files by %s and Discard",
    async (label) => {
      await takePicture();
      phone = await restartApp(phone);
      await pressControl(DRAFT_NOTICE);
      await pressControl(label);
      await pressControl("Discard");

      expect(screen.queryByDisplayValue("Leaking faucet")).toBeNull();
      expect(phone.store.getState().localValues).toEqual({});
      expect(phone.device.files.documents.size).toBe(0);
    },
  );
});

describe("the draft of an edit", () => {
  let record;

  beforeEach(async () => {
    record = await addRecord(phone.store, phone.unit);
    await openRecordDetail(phone);
    await pressControl("Edit repair");
    await takePicture();
    phone = await restartApp(phone);
  });

  test("adds its photo to the same record after termination", async () => {
    await pressControl(/Finish editing your repair/);
    await pressControl("Save changes");

    expect(listRows(phone, "attachments")).toMatchObject([{ recordId: record.id }]);
  });

  test("keeps its photo when another phone deleted the record", async () => {
    await changeOnOtherPhone(phone, (state) => state.deleteRow("records", record.id));
    await pressControl(DRAFT_NOTICE);
    await enterText(TITLE_LABEL, "Leaking sink");
    await pressControl("Save repair");

    expect(listRows(phone, "attachments")).toHaveLength(1);
  });
});

describe("typing with no pause", () => {
  test("stores a draft", async () => {
    await openQuickLog(phone);

    for (const text of ["L", "Le", "Lea", "Leak"]) {
      await enterText(TITLE_LABEL, text);
      await act(() => jest.advanceTimersByTimeAsync(100));
    }

    expect(listDrafts(phone.store.getState())).toHaveLength(1);
  });
});
