export const MAKE_LABELS = { toyota: "Toyota", lexus: "Lexus" };

/** Returns a name such as "2012 Toyota Prius", without the year when it is null. */
export const formatCarModel = ({ year, make, model }) =>
  [year, MAKE_LABELS[make], model].filter(Boolean).join(" ");
