/** In display order. A payment in a category with `hasCoverage` can pay for several months. */
export const EXPENSE_CATEGORIES = {
  fuel: { label: "Fuel", icon: "gas-station", tone: "primary" },
  insurance: {
    label: "Insurance",
    icon: "shield-car",
    tone: "success",
    hasCoverage: true,
  },
  service: { label: "Service", icon: "wrench", tone: "warning" },
  tax: { label: "Tax", icon: "bank", tone: "purple", hasCoverage: true },
  other: { label: "Other", icon: "receipt-text", tone: "secondary" },
};

export const EXPENSE_CATEGORY_KEYS = Object.keys(EXPENSE_CATEGORIES);

export const EXPENSE_CATEGORY_OPTIONS = EXPENSE_CATEGORY_KEYS.map((value) => ({
  value,
  label: EXPENSE_CATEGORIES[value].label,
}));

// Equals the CHECK on expenses.coveredMonthCount. Some registrations last two years.
export const MAX_COVERED_MONTH_COUNT = 24;

// Admits currencies in which a repair costs hundreds of millions.
export const MAX_AMOUNT_MINOR = 1e11;
