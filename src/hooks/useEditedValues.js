/**
 * Returns a function that keeps, of the submitted values of `form`, only those
 * whose fields were edited. A value shown in rounded display units would
 * otherwise change slightly with every save.
 */
export const useEditedValues = (form) => {
  const { dirtyFields } = form.formState;
  return (values) =>
    Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    );
};
