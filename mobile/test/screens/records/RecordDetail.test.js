import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { selectFailedItems } from "../../../src/store/selectors";
import { createSignedInStore } from "../../support/createSignedInStore";
import { createErrorResponse } from "../../support/inMemoryServer";
import { pressControl } from "../../support/renderApp";
import { addAttachment, addContractor, addRecord } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import {
  changeOnOtherPhone,
  createPhoneWithUnits,
  openRecordDetail,
  takePicture,
} from "./recordSteps";

const NOTES = "Se cambió el cartucho. 已更换阀芯。";

let phone;
let record;

const syncPhone = () => act(() => phone.store.getState().syncNow());

/** Syncs while the server refuses every write. */
async function failPendingWrites() {
  phone.server.setInterceptor((request, respond) =>
    request.method.toUpperCase() === "GET" ? respond() : createErrorResponse(422, "limit_exceeded"),
  );
  phone.device.network.setOnline(true);
  await syncPhone();
  phone.server.setInterceptor((_, respond) => respond());
}

beforeEach(async () => {
  phone = await createPhoneWithUnits();
  const { id: contractorId } = await addContractor(phone.store, { phone: "(503) 555-0142" });
  const fields = { costCents: 8550, category: "plumbing", status: "open", notes: NOTES };
  record = await addRecord(phone.store, phone.unit, { ...fields, contractorId });
  await addAttachment(phone, record);
  await syncPhone();
});

describe("Record Detail", () => {
  beforeEach(() => openRecordDetail(phone));

  test("shows every field", () => {
    const texts = ["Unit 2B · Jan 15, 2027", "$85.50", "Open", "Synced", "Ortiz Plumbing"];

    for (const text of [...texts, "Plumbing", "Deductible repair", NOTES]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("marks the record done", async () => {
    await pressControl("Mark done");

    expect(listRows(phone, "records")).toMatchObject([{ status: "done" }]);
  });

  test("calls the contractor", async () => {
    await pressControl("Call Ortiz Plumbing");

    expect(phone.device.linkOpener.openedUrls).toEqual(["tel:5035550142"]);
  });

  test("deletes the record after a confirmation with its amount and counts", async () => {
    await pressControl("Delete repair");
    await screen.findByText(/This \$85.50 repair .* along with 1 photo\./);
    await pressControl("Delete");

    expect(listRows(phone, "records")).toEqual([]);
  });

  test("says when another phone deleted the record", async () => {
    await changeOnOtherPhone(phone, (state) => state.deleteRow("records", record.id));

    expect(screen.getByRole("heading", { name: "This repair is gone" })).toBeOnTheScreen();
  });

  test("adds a receipt from the camera", async () => {
    await pressControl("Add receipt");
    await takePicture();

    expect(await screen.findByRole("button", { name: /^Receipt 2/ })).toBeOnTheScreen();
  });

  test("adds a photo from the gallery", async () => {
    phone.device.gallery.queueImages([phone.device.imageProcessor.putImage()]);
    await pressControl("Add photo");
    await pressControl("Gallery");

    expect(await screen.findByRole("button", { name: /^Photo 2/ })).toBeOnTheScreen();
  });

  test("explains a denied camera in the sheet", async () => {
    phone.device.camera.setPermission("denied");
    await pressControl("Add photo");
    await pressControl("Camera");

    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  });

  test("keeps a picture taken after another phone deleted the record", async () => {
    await pressControl("Add receipt");
    await pressControl("Camera");
    await changeOnOtherPhone(phone, (state) => state.deleteRow("records", record.id));
    await pressControl("Take picture");
    await syncPhone();

    expect(selectFailedItems(phone.store.getState())).toMatchObject([
      { collection: "attachments", isOrphan: true },
    ]);
  });
});

describe("Retry", () => {
  beforeEach(() => phone.device.network.setOnline(false));

  test("syncs a record that the server refused", async () => {
    await phone.store.getState().saveRow("records", { id: record.id, costCents: 9000 });
    await failPendingWrites();
    await openRecordDetail(phone);
    await pressControl("Retry");

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  test("uploads an attachment that the server refused", async () => {
    await addAttachment(phone, record);
    await failPendingWrites();
    await openRecordDetail(phone);
    await pressControl("Retry uploading Photo 2");

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });
});

describe("the viewer", () => {
  beforeEach(async () => {
    const fileName = "Invoice #7 (final).pdf";
    const uri = phone.device.files.putTemporaryFile(fileName, "%PDF-1.7 invoice");
    await addAttachment(phone, record, {
      uri,
      fileName,
      kind: "receipt",
      contentType: "application/pdf",
    });
    await syncPhone();
    await openRecordDetail(phone);
    await pressControl("Photo 1");
  });

  test("follows a swipe to the next attachment", () => {
    const { width, height } = Dimensions.get("window");
    fireEvent.scroll(screen.getByLabelText("Photos and receipts"), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test("marks a photo as a receipt", async () => {
    await pressControl("Mark as receipt", "checkbox");

    expect(listRows(phone, "attachments")[0].kind).toBe("receipt");
  });

  test("shares a photo under a readable name", async () => {
    await pressControl("Share");

    expect(phone.device.shareSheet.sharedFiles).toMatchObject([
      { fileName: "Photo 2027-01-15 Leaking faucet.jpg", mimeType: "image/jpeg" },
    ]);
  });

  test("opens a PDF", async () => {
    await pressControl("Close");
    await pressControl("Invoice #7 (final).pdf");
    await pressControl("Open PDF");

    const { files, documentViewer } = phone.device;
    expect(Buffer.from(files.readUri(documentViewer.openedUris[0])).toString()).toBe(
      "%PDF-1.7 invoice",
    );
  });

  test("shows the next attachment after a deletion", async () => {
    await pressControl("Delete photo");
    await pressControl("Delete");

    expect(screen.getByRole("heading", { name: "Invoice #7 (final).pdf" })).toBeOnTheScreen();
  });
});

test("the viewer downloads a photo that was unavailable once the network returns", async () => {
  const newPhone = await createSignedInStore({ server: phone.server });
  newPhone.device.network.setOnline(false);
  await openRecordDetail(newPhone);
  await pressControl("Photo 1");
  await screen.findByRole("heading", { name: "Not on this phone yet" });

  await act(async () => newPhone.device.network.setOnline(true));

  expect(await screen.findByLabelText("Photo 1")).toBeOnTheScreen();
});
