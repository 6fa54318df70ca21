import { useState } from "react";
import { Button } from "../../src/components/common/Button";
import { Notice } from "../../src/components/common/Notice";
import { getAppServices } from "../../src/services/appServices";
import { loadSampleHistory } from "../sampleHistory/sampleHistory";

export const SampleHistoryButton = ({
  platform,
  onLoaded,
  onSkipOnboarding,
}) => {
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState(null);

  const handlePress = async () => {
    setIsLoading(true);
    try {
      const services = await getAppServices(platform);
      await loadSampleHistory(services);
      await services.refreshDerivedData();
      if (!services.preferences.get().hasCompletedOnboarding) {
        await services.preferences.update({ hasCompletedOnboarding: true });
        onSkipOnboarding();
      }
      onLoaded();
    } catch (loadError) {
      setError(loadError);
    } finally {
      setIsLoading(false);
    }
  };

  return (
    <>
      <Button
        variant="outline"
        label="Load sample history"
        isLoading={isLoading}
        onPress={handlePress}
      />
      {error ? <Notice tone="error" message={error.message} /> : null}
    </>
  );
};
