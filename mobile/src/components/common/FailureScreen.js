import ToolboxIllustration from "../illustrations/ToolboxIllustration";
import Button from "./Button";
import EmptyState from "./EmptyState";
import ScrollScreen from "./ScrollScreen";

export default function FailureScreen({ title, message, actionLabel, onAction }) {
  return (
    <ScrollScreen>
      <EmptyState illustration={<ToolboxIllustration />} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollScreen>
  );
}
