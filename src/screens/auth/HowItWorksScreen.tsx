import { useState, type ReactElement } from "react";
import { Screen, ScreenHeader, ScrollContent } from "../../components/screen";
import {
  Banner,
  Button,
  Card,
  ListRow,
  SegmentedControl,
  type ListRowContent,
} from "../../components/ui";
import type { ScreenProps } from "../../navigation/routes";

type Audience = "operator" | "mechanic";

const AUDIENCE_CHOICES: { value: Audience; label: string }[] = [
  { value: "operator", label: "For operators" },
  { value: "mechanic", label: "For mechanics" },
];

const STEPS: Record<Audience, ListRowContent[]> = {
  operator: [
    {
      icon: "airplane",
      tone: "accent",
      title: "Post the problem",
      subtitle:
        "Give the tail number, the airport and what is wrong. Mechanics in range are alerted at once.",
    },
    {
      icon: "pricetags-outline",
      tone: "info",
      title: "Hire your way",
      subtitle:
        "Set a budget and the first to accept takes the job, or compare quotes by arrival time and price.",
    },
    {
      icon: "navigate-outline",
      tone: "emphasis",
      title: "Follow the job",
      subtitle:
        "See who is coming and how far out they are. The price changes only if you approve.",
    },
    {
      icon: "card-outline",
      tone: "success",
      title: "Pay when it is done",
      subtitle:
        "Nothing is due until then. On card payments after your first job, labor and call-out are 5% off.",
    },
  ],
  mechanic: [
    {
      icon: "id-card-outline",
      tone: "accent",
      title: "Get verified",
      subtitle:
        "Send your A&P certificate number, a photo of your government ID and a selfie.",
    },
    {
      icon: "radio-outline",
      tone: "info",
      title: "Go on duty",
      subtitle:
        "Pick your base and radius. Each alert leads with the aircraft, the airport and the problem.",
    },
    {
      icon: "construct-outline",
      tone: "emphasis",
      title: "Accept or quote",
      subtitle:
        "You see your take-home pay before you commit. If the work grows, send a change request.",
    },
    {
      icon: "wallet-outline",
      tone: "success",
      title: "Get paid",
      subtitle:
        "Parts are paid in full. Higher levels keep more of each job and are paid faster, up to daily.",
    },
  ],
};

export function HowItWorksScreen({
  navigation,
}: ScreenProps<"HowItWorks">): ReactElement {
  const [audience, setAudience] = useState<Audience>("operator");

  return (
    <Screen
      header={
        <ScreenHeader
          title="How it works"
          subtitle="From grounded to paid in four steps"
        />
      }
      footer={
        <Button
          label="Continue with email"
          onPress={() => navigation.navigate("Email")}
        />
      }
    >
      <ScrollContent>
        <SegmentedControl
          accessibilityLabel="Audience"
          choices={AUDIENCE_CHOICES}
          selectedValue={audience}
          onSelect={setAudience}
        />
        {STEPS[audience].map((step, index) => (
          <Card key={step.title}>
            <ListRow {...step} title={`${index + 1}. ${step.title}`} />
          </Card>
        ))}
        <Banner tone="success" icon="shield-checkmark">
          Our dispatch team checks the ID and certificate of every mechanic
          before their first job.
        </Banner>
      </ScrollContent>
    </Screen>
  );
}
