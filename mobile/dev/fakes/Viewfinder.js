import { useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { toCalendarDate } from "../../src/domain/calendarDate";
import { drawReceipt } from "../sampleData/drawAttachments";
import { createBlobUri, readBlob } from "./blobUris";
import { clock } from "./clock";

// 1800 x 2400 px, so the app has to reduce the picture as it does on a phone.
const PICTURE_SCALE = 2;

function drawPicture() {
  const date = toCalendarDate(clock.now());
  const expense = { vendor: "Alder Plumbing", title: "Leaking faucet", costCents: 8550, date };
  return drawReceipt(expense, PICTURE_SCALE);
}

export default function Viewfinder({ ref, style, isTorchOn, onReady, onError }) {
  const [pictureUri] = useState(drawPicture);

  useImperativeHandle(ref, () => ({
    takePicture: async () => ({ uri: createBlobUri(await readBlob(pictureUri), "picture.jpg") }),
  }));

  return (
    <View style={style}>
      <img
        className="viewfinder"
        src={pictureUri}
        alt=""
        style={{ opacity: isTorchOn ? 1 : 0.8 }}
        onLoad={() => onReady()}
        onError={onError}
      />
    </View>
  );
}
