import { useState } from "react";
import { NoCarState } from "../components/common/NoCarState";
import { SelectedCarView } from "../components/common/SelectedCarView";
import { TabScreen } from "../components/common/TabScreen";
import { CarCosts } from "../components/costs/CarCosts";
import { ExpenseFormModal } from "../components/costs/ExpenseFormModal";
import { useSelectedCar } from "../hooks/useSelectedCar";

export const CostsScreen = () => {
  const carQuery = useSelectedCar();
  const [editedExpense, setEditedExpense] = useState(null);

  return (
    <TabScreen title="Costs" isScrollable={!carQuery.data}>
      <SelectedCarView
        fallback={
          <NoCarState
            icon="wallet-outline"
            title="See what your car really costs"
            message="Connect your adapter to add your car. Then keep fuel, insurance, service and tax in one place."
          />
        }
      >
        {(car) => <CarCosts carId={car.id} onOpenExpense={setEditedExpense} />}
      </SelectedCarView>
      {editedExpense ? (
        <ExpenseFormModal
          expense={editedExpense}
          onClose={() => setEditedExpense(null)}
        />
      ) : null}
    </TabScreen>
  );
};
