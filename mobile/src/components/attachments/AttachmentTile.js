import { StyleSheet } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { getAttachmentName, isPdf, isReceipt } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import AttachmentThumbnail from "./AttachmentThumbnail";
import TilePill from "./TilePill";
import { createTileStyles } from "./tileStyles";
import UploadIndicator from "./UploadIndicator";

/** One attachment in a TileGrid. With `onToggleReceipt`, an image has a receipt checkbox. */
export default function AttachmentTile({ attachment, index, onPress, onToggleReceipt, onRetry }) {
  const tileStyles = useStyles(createTileStyles);
  const styles = useStyles(createStyles);
  const name = getAttachmentName(attachment, index);
  const { uploadState } = attachment;
  const isUnsent = uploadState !== undefined && uploadState !== "done";
  const isMarked = isReceipt(attachment);
  const receiptLabel = t("attachments.kind.receipt");

  function renderPill() {
    if (onRetry && uploadState === "failed") {
      return (
        <TilePill
          aria-label={t("attachments.retryUpload", { name })}
          label={t("common.retry")}
          icon="refresh"
          variant="error"
          onPress={onRetry}
        />
      );
    }
    // A PDF is always a receipt.
    if (isPdf(attachment)) return null;
    if (!onToggleReceipt) {
      return (
        isMarked && <TilePill label={receiptLabel} icon="checkmark-circle" variant="selected" />
      );
    }
    return (
      <TilePill
        role="checkbox"
        aria-label={t("attachments.markNumberedReceipt", { number: index + 1 })}
        aria-checked={isMarked}
        label={receiptLabel}
        icon={isMarked ? "checkmark-circle" : "ellipse-outline"}
        variant={isMarked ? "selected" : "unselected"}
        onPress={onToggleReceipt}
      />
    );
  }

  const pill = renderPill();

  return (
    <>
      <Touchable
        aria-label={isUnsent ? `${name}, ${t(`attachments.uploadState.${uploadState}`)}` : name}
        onPress={onPress}
        style={[tileStyles.tile, isPdf(attachment) && styles.document, pill && styles.withPill]}
      >
        {isPdf(attachment) ? (
          <>
            <Icon name="document-text" size={24} />
            <AppText variant="badge" numberOfLines={pill ? 1 : 2} style={tileStyles.label}>
              {name}
            </AppText>
          </>
        ) : (
          <AttachmentThumbnail attachment={attachment} />
        )}
        {isUnsent && <UploadIndicator uploadState={uploadState} />}
      </Touchable>
      {pill}
    </>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    document: {
      borderWidth: 1,
      borderColor: palette.fieldOutline,
      backgroundColor: palette.surface,
    },
    withPill: { paddingBottom: 26 },
  });
