import { useState } from "react";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { Notice } from "../components/common/Notice";
import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { FeedbackCard } from "../components/settings/FeedbackCard";
import { FeedbackModal } from "../components/settings/FeedbackModal";
import { useServices } from "../contexts/ServicesContext";
import { useDataQuery } from "../hooks/useDataQuery";

export const FeedbackScreen = () => {
  const { feedbackSender } = useServices().platform;
  const feedbackQuery = useDataQuery(["feedback"], ({ feedback }) =>
    feedback.list(),
  );
  const [isWriting, setIsWriting] = useState(false);

  return (
    <StackScreen title="Feedback">
      <AppText color="secondaryText">
        Feathermile is in open beta. Tell us what works and what doesn’t, and
        which car and adapter you use. Messages written offline go out once
        you’re back online.
      </AppText>
      {feedbackSender.isConfigured ? null : (
        <Notice
          tone="warning"
          message="Your feedback is saved on this phone, but this version of the app can’t send it."
        />
      )}
      <Button
        icon="pencil"
        label="Write feedback"
        onPress={() => setIsWriting(true)}
      />
      <QueryView query={feedbackQuery}>
        {(entries) =>
          entries.map((feedback) => (
            <FeedbackCard key={feedback.id} feedback={feedback} />
          ))
        }
      </QueryView>
      {isWriting ? <FeedbackModal onClose={() => setIsWriting(false)} /> : null}
    </StackScreen>
  );
};
