import { Notice } from "../common/Notice";

const LIMIT_TEXTS = {
  noMultiPid: "It reads one value at a time, so coaching reacts more slowly.",
  noLongReplies:
    "It drops long replies, so it can’t check the battery’s blocks.",
};

/** Explains the `adapterLimits` of `capabilities`, which may be null. Empty for a good adapter. */
export const AdapterLimitsNotice = ({ capabilities }) => {
  const texts = (capabilities?.adapterLimits ?? []).map(
    (limit) => LIMIT_TEXTS[limit],
  );
  if (texts.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title="This adapter has limits"
      message={`${texts.join(" ")} See the adapter guide for better ones.`}
    />
  );
};
