import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../components/common/AppText";
import { Card } from "../components/common/Card";
import { Notice } from "../components/common/Notice";
import { Row } from "../components/common/Row";
import { SectionHeader } from "../components/common/SectionHeader";
import { StackScreen } from "../components/common/StackScreen";
import { listSupportedModels } from "../services/vehicle/modelTable";
import { MAKE_LABELS } from "../utils/carNames";

export const CompatibleCarsScreen = () => (
  <StackScreen title="Compatible cars">
    <Notice
      title="Full hybrids only"
      message="Plug-ins such as the Prius Prime, RAV4 Prime and 450h+ aren’t supported, and neither are gas-only or electric cars. A newer full hybrid may work even if it isn’t listed."
    />
    {Object.entries(MAKE_LABELS).map(([make, makeLabel]) => (
      <Fragment key={make}>
        <SectionHeader title={makeLabel} />
        <Card>
          {listSupportedModels()
            .filter((entry) => entry.make === make)
            .map(({ model, yearFrom, yearTo }) => (
              <Row key={model} accessible>
                <AppText style={styles.model}>{model}</AppText>
                <AppText variant="secondary">
                  {yearFrom === yearTo ? yearFrom : `${yearFrom}–${yearTo}`}
                </AppText>
              </Row>
            ))}
        </Card>
      </Fragment>
    ))}
  </StackScreen>
);

const styles = StyleSheet.create({
  model: { flex: 1 },
});
