import { StyleSheet } from "react-native";

const TEXT_TYPES = ["Text", "TextInput"];
const TYPES_WITHOUT_ARIA = ["ActivityIndicator", "RCTSwitch", "RNSVGSvgView"];

const hasType = (type) => (node) => node.type === type;
const isModal = hasType("Modal");
const isScrollView = hasType("RCTScrollView");
const isTextInput = hasType("TextInput");
const isView = hasType("View");
const isControl = (node) => isTextInput(node) || Boolean(node.props.onClick);
const getStyle = (node) => StyleSheet.flatten(node.props.style) ?? {};

// Each rule describes a defect that appears on a phone, but not in a browser or in Jest.
const RULES = {
  "has text outside Text": ({ node }) =>
    !TEXT_TYPES.includes(node.type) &&
    node.children?.some((child) => typeof child === "string"),

  "is a second open modal, which iOS does not present": ({ node, entries }) =>
    isModal(node) && node !== entries.find((entry) => isModal(entry.node)).node,

  "wraps in a horizontal ScrollView, where Yoga's rounding can add a line": ({
    node,
    ancestors,
  }) =>
    getStyle(node).flexWrap === "wrap" &&
    ancestors.some(({ props }) => props.horizontal),

  "is outside a modal, so the keyboard can cover it": ({ node, ancestors }) =>
    isTextInput(node) && !ancestors.some(isModal),

  "is in a ScrollView without keyboardShouldPersistTaps": ({
    node,
    ancestors,
  }) =>
    isTextInput(node) &&
    ancestors
      .filter(isScrollView)
      .some(({ props }) => !props.keyboardShouldPersistTaps),

  "is a control in an accessible view, which hides it from VoiceOver": ({
    node,
    ancestors,
  }) => isControl(node) && ancestors.some(({ props }) => props.accessible),

  "has pointerEvents, which Android applies only to a View": ({ node }) =>
    !isView(node) && "pointerEvents" in getStyle(node),

  "has aria-live, which only View converts to a native prop": ({ node }) =>
    !isView(node) && node.props["aria-live"],

  "has an aria prop that it does not convert to a native prop": ({ node }) =>
    TYPES_WITHOUT_ARIA.includes(node.type) &&
    (node.props["aria-label"] || node.props["aria-hidden"]),
};

const listEntries = (nodes, ancestors = []) =>
  nodes
    .filter((node) => node?.type)
    .flatMap((node) => [
      { node, ancestors },
      ...listEntries(node.children ?? [], [...ancestors, node]),
    ]);

/** Returns a message for each rule that a view in `tree`, from `screen.toJSON()`, violates. */
export const listNativeViewViolations = (tree) => {
  const entries = listEntries([tree].flat());
  return Object.entries(RULES).flatMap(([message, isViolated]) =>
    entries
      .filter((entry) => isViolated({ ...entry, entries }))
      .map(({ node }) => `${node.type} ${message}`),
  );
};
