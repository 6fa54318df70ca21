import { useState } from "react";
import { z } from "zod";
import { usePreference } from "../../hooks/usePreference";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { currencySymbolSchema } from "../../services/preferences/preferenceSchema";
import { FormModal } from "../common/FormModal";
import { ListRow } from "../common/ListRow";
import { TextField } from "../common/TextField";

const currencyFormSchema = z.object({ currencySymbol: currencySymbolSchema });

const CurrencyModal = ({ currencySymbol, onClose }) => {
  const updatePreferences = useUpdatePreferences();
  const form = useSchemaForm(currencyFormSchema, { currencySymbol });
  return (
    <FormModal
      title="Currency"
      form={form}
      onSubmit={updatePreferences.mutateAsync}
      onClose={onClose}
    >
      <TextField
        name="currencySymbol"
        label="Symbol"
        hint="Only the symbol changes. Amounts are not converted."
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
    </FormModal>
  );
};

export const CurrencyRow = () => {
  const currencySymbol = usePreference("currencySymbol");
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="cash"
        tone="success"
        title="Currency symbol"
        value={currencySymbol}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <CurrencyModal
          currencySymbol={currencySymbol}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </>
  );
};
