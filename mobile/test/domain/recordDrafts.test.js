import {
  findResumableDraftId,
  getDraftAttachmentKey,
  getDraftFormKey,
  listDraftAttachments,
  listDrafts,
} from "../../src/domain/recordDrafts";

const RECORD = { id: "r", title: "Leak", unitId: "u" };

/** Returns a state with a new-record draft that has the attachments "first" and "second". */
function createState({ records = [], attachmentIds = [] } = {}) {
  return {
    localValues: {
      [getDraftFormKey("r")]: { recordId: "r", initialRecord: null, values: RECORD },
      [getDraftAttachmentKey("second")]: { id: "second", recordId: "r", draftIndex: 10 },
      [getDraftAttachmentKey("first")]: { id: "first", recordId: "r", draftIndex: 2 },
      unrelated: true,
    },
    records: new Map(records.map((record) => [record.id, record])),
    attachments: new Map(attachmentIds.map((id) => [id, { id }])),
  };
}

test("lists a draft's attachments in the order added, whatever the storage order", () => {
  expect(listDraftAttachments(createState(), "r").map(({ id }) => id)).toEqual(["first", "second"]);
});

test("lists no draft when termination followed a complete save", () => {
  const state = createState({ records: [RECORD], attachmentIds: ["first", "second"] });

  expect(listDrafts(state)).toEqual([]);
});

test("lists an attachment that an interrupted save missed as an edit of the record", () => {
  const state = createState({ records: [RECORD], attachmentIds: ["first"] });

  expect(listDrafts(state)).toMatchObject([{ isNew: false, attachments: [{ id: "second" }] }]);
});

test.each([
  [undefined, "r"],
  ["u", "r"],
  ["another", undefined],
])("Log repair for unitId=%s resumes the draft %s", (unitId, expected) => {
  expect(findResumableDraftId(createState(), unitId)).toBe(expected);
});
