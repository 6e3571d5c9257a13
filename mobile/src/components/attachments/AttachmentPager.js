import { useEffect, useRef, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { getAttachmentName, isPdf } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import Button from "../common/Button";
import ReceiptIllustration from "../illustrations/ReceiptIllustration";
import ImagePage from "./ImagePage";
import MediaMessage from "./MediaMessage";

/** Shows the attachment at `index`, and the others by swiping sideways. */
export default function AttachmentPager({
  attachments,
  index,
  isOpening,
  onIndexChange,
  onOpenPdf,
}) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState();
  const [initialIndex] = useState(index);
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const listRef = useRef(null);
  const scrolledIndexRef = useRef(index);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);

  // Scrolling to a page that a swipe is already approaching would interrupt the swipe.
  useEffect(() => {
    if (index === scrolledIndexRef.current) return;
    scrolledIndexRef.current = index;
    listRef.current.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll({ nativeEvent }) {
    scrolledIndexRef.current = Math.round(nativeEvent.contentOffset.x / width);
    onIndexChange(scrolledIndexRef.current);
  }

  function renderPage({ item: attachment, index: pageIndex }) {
    const name = getAttachmentName(attachment, pageIndex);
    return (
      <View aria-hidden={pageIndex !== index} style={{ width, height }}>
        {isPdf(attachment) ? (
          <MediaMessage
            illustration={<ReceiptIllustration />}
            title={name}
            message={t("viewer.pdfSize", { kilobytes: Math.ceil(attachment.bytes / 1024) })}
          >
            <Button
              label={t("viewer.openPdf")}
              icon="open-outline"
              isBusy={isOpening}
              onPress={onOpenPdf}
            />
          </MediaMessage>
        ) : (
          <ImagePage
            attachment={attachment}
            label={name}
            isZoomed={pageIndex === zoomedIndex}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? pageIndex : null)}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      aria-label={t("attachments.heading")}
      tabIndex={0}
      data={attachments}
      renderItem={renderPage}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: width * itemIndex,
      })}
      horizontal
      pagingEnabled
      scrollEnabled={zoomedIndex === null}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      // Each page holds a full-size bitmap, so only the neighbors of the current one are mounted.
      initialNumToRender={1}
      windowSize={3}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onScroll={handleScroll}
    />
  );
}
