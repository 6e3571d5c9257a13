import { Component } from "react";
import { t } from "../../locales/i18n";
import FailureScreen from "./FailureScreen";

/** Replaces a screen that threw while rendering. Retrying mounts `children` afresh. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title={t("failure.renderTitle")}
        message={t("failure.renderMessage")}
        actionLabel={t("failure.renderAction")}
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
