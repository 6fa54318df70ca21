import { useFormatter } from "../../hooks/useFormatter";
import { Notice } from "../common/Notice";
import { describeSavedFuel } from "./tripText";

/** The fuel and money saved against the baseline, or the extra gas. Empty without a baseline. */
export const SavingsNotice = ({
  savings: { gallonsSaved, moneySavedMinor },
}) => {
  const formatter = useFormatter();
  if (gallonsSaved === null) return null;

  const money = formatter.formatQuantity(
    "moneyMinor",
    Math.abs(moneySavedMinor),
  );
  const isExtra = gallonsSaved < 0;

  return (
    <Notice
      tone={isExtra ? "warning" : "success"}
      icon={isExtra ? "gas-station-outline" : "leaf"}
      title={`${describeSavedFuel(formatter, gallonsSaved)} · ${money}`}
      message="Estimated against an average driver of the same car."
    />
  );
};
