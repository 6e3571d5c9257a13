import { selectUnsentCount } from "../../src/store/selectors";
import { createFakeDevice } from "../support/createFakeDevice";
import { signIn, startStore } from "../support/createSignedInStore";
import {
  addAttachment,
  addContractor,
  addRecord,
  addRecords,
  addReminder,
  addUnit,
} from "../support/sampleRows";
import { syncPhones, waitForSignOut, waitForState } from "../support/syncControl";

export function defineStoreTests(context) {
  async function createPhone() {
    const device = createFakeDevice({ transport: context.transport });
    const phone = { device, store: await startStore(device), server: context };
    await signIn(phone, context.email);
    return phone;
  }

  test("acknowledges every kind of row that the store writes", async () => {
    const phone = await createPhone();
    const { store } = phone;
    const unit = await addUnit(store);
    const contractorId = (await addContractor(store)).id;
    const reminderId = (await addReminder(store, unit)).id;
    const photo = await addAttachment(
      phone,
      await addRecord(store, unit, { contractorId, reminderId }),
    );
    await syncPhones(phone);
    await store.getState().saveRow("attachments", { id: photo.id, kind: "receipt" });
    await store.getState().deleteRow("contractors", contractorId);

    await syncPhones(phone);

    expect(selectUnsentCount(store.getState())).toBe(0);
  });

  test("serves a photo's thumbnail to a second phone", async () => {
    const phone = await createPhone();
    const photo = await addAttachment(
      phone,
      await addRecord(phone.store, await addUnit(phone.store)),
    );
    await syncPhones(phone);
    const { store, device } = await createPhone();

    const uri = await store.getState().loadAttachmentUri(photo, "thumbnail");

    expect([...device.files.readUri(uri).subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test("delivers 2,000 records to a second phone without a refresh", async () => {
    const { store } = await createPhone();
    const otherPhone = await createPhone();

    await addRecords(store, await addUnit(store), 2000);

    const { records } = await waitForState(otherPhone.store, (state) => state.records.size >= 2000);
    expect([...records.keys()].sort()).toEqual([...store.getState().records.keys()].sort());
  });

  test("signs a second phone out when the account is deleted", async () => {
    const { store } = await createPhone();
    const otherPhone = await createPhone();

    await store.getState().deleteAccount();

    expect((await waitForSignOut(otherPhone.store)).signOutReason).toBe("accountDeleted");
  });
}
