import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";

export default function SignIn() {
  return <ScrollScreen titleBar={<TitleBar title="SignIn" />} />;
}
