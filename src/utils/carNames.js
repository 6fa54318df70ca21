export const MAKE_LABELS = { toyota: "Toyota", lexus: "Lexus" };

/** Returns a name such as "2012 Toyota Prius". */
export const formatCarModel = ({ year, make, model }) =>
  `${year} ${MAKE_LABELS[make]} ${model}`;
