import { render, screen } from "@testing-library/react-native";
import {
  Modal,
  Pressable,
  ScrollView,
  Switch,
  Text,
  TextInput,
  View,
} from "react-native";
import { listNativeViewViolations } from "../helpers/nativeViewRules";

const ELEMENTS_BY_VIOLATION = {
  "text outside Text": <View>0</View>,
  "second open modal": (
    <>
      <Modal />
      <Modal />
    </>
  ),
  "horizontal ScrollView": (
    <ScrollView horizontal>
      <View style={{ flexWrap: "wrap" }} />
    </ScrollView>
  ),
  "keyboard can cover": <TextInput />,
  keyboardShouldPersistTaps: (
    <ScrollView>
      <Modal>
        <TextInput />
      </Modal>
    </ScrollView>
  ),
  VoiceOver: (
    <View accessible>
      <Pressable />
    </View>
  ),
  pointerEvents: <Switch style={{ pointerEvents: "none" }} />,
  "aria-live": <Text aria-live="polite" />,
  "aria prop": <Switch aria-hidden />,
};

test.each(Object.entries(ELEMENTS_BY_VIOLATION))(
  'reports the violation "%s"',
  (expectedText, element) => {
    render(element);

    expect(listNativeViewViolations(screen.toJSON())).toEqual([
      expect.stringContaining(expectedText),
    ]);
  },
);
