import { useState } from "react";
import { Button } from "../common/Button";
import { ServiceFormModal } from "./ServiceFormModal";

/** Opens an empty ServiceFormModal with `formProps`. */
export const LogServiceButton = ({ label = "Log a service", ...formProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="plus" label={label} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ServiceFormModal {...formProps} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
};
