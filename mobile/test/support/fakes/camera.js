import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import { createFakePermission } from "./permission";

export function createFakeCamera(imageProcessor) {
  const queuedUris = [];
  let viewfinderProps = null;

  function Viewfinder({ ref, ...props }) {
    const reportReady = useEffectEvent(() => props.onReady());
    useImperativeHandle(ref, () => ({
      takePicture: async () => ({ uri: queuedUris.shift() ?? imageProcessor.putImage() }),
    }));
    useEffect(() => {
      viewfinderProps = props;
      return () => {
        viewfinderProps = null;
      };
    });
    useEffect(() => {
      reportReady();
    }, []);
    return null;
  }

  return {
    ...createFakePermission(),
    Viewfinder,

    queuePicture: (uri) => queuedUris.push(uri),
    getViewfinderProps: () => viewfinderProps,
  };
}
