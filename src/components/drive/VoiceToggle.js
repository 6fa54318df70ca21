import { usePreference } from "../../hooks/usePreference";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { IconButton } from "../common/IconButton";

export const VoiceToggle = () => {
  const isVoiceEnabled = usePreference("isVoiceEnabled");
  const updatePreferences = useUpdatePreferences();
  return (
    <IconButton
      icon={isVoiceEnabled ? "volume-high" : "volume-off"}
      label={isVoiceEnabled ? "Mute spoken cues" : "Turn on spoken cues"}
      onPress={() =>
        updatePreferences.mutate({ isVoiceEnabled: !isVoiceEnabled })
      }
    />
  );
};
