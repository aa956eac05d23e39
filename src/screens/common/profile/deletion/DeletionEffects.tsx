import type { ReactElement } from "react";
import type { DeletionPreview, UserRole } from "../../../../api/generated";
import {
  Banner,
  ListRow,
  RowGroup,
  SectionLabel,
  type ListRowContent,
} from "../../../../components/ui";
import { useCurrentUser } from "../../../../session/current-user";
import { formatCount } from "../../../../utils/text";

const PROFILE: ListRowContent = {
  icon: "person-outline",
  title: "Your profile",
  subtitle: "Name, email and phone number",
};

const MESSAGES: ListRowContent = {
  icon: "chatbubbles-outline",
  title: "Messages and photos",
  subtitle: "All that you sent, and review text",
};

const JOB_RECORDS: ListRowContent = {
  icon: "document-text-outline",
  title: "Jobs, payments and stars",
  subtitle: "Shown under “Deleted user”",
};

interface AffectedData {
  erased: ListRowContent[];
  kept: ListRowContent;
}

const TEAM_MEMBER_DATA: AffectedData = {
  erased: [
    PROFILE,
    { ...MESSAGES, subtitle: "All that you sent in chat, and review text" },
  ],
  kept: {
    ...JOB_RECORDS,
    title: "Your team's jobs and aircraft",
    subtitle: "They stay with the team, with their notes and photos",
  },
};

const DATA_BY_ROLE: Record<UserRole, AffectedData> = {
  operator: {
    erased: [
      PROFILE,
      MESSAGES,
      {
        icon: "airplane-outline",
        title: "Saved aircraft",
        subtitle: "And the access notes on your jobs",
      },
    ],
    kept: JOB_RECORDS,
  },
  mechanic: {
    erased: [
      PROFILE,
      MESSAGES,
      {
        icon: "id-card-outline",
        title: "Your verification",
        subtitle: "ID, selfie, qualifications and level",
      },
    ],
    kept: JOB_RECORDS,
  },
  dispatcher: {
    erased: [PROFILE],
    kept: { ...JOB_RECORDS, title: "Your audit log entries" },
  },
};

export function DeletionEffects({
  preview,
}: {
  preview: DeletionPreview;
}): ReactElement | null {
  const { role, hasTeam } = useCurrentUser();
  if (role === null) {
    return null;
  }

  const { erased, kept } = hasTeam ? TEAM_MEMBER_DATA : DATA_BY_ROLE[role];

  return (
    <>
      {preview.postedJobCount > 0 && (
        <Banner tone="emphasis" icon="radio-outline">
          {formatCount(preview.postedJobCount, "posted job")} will be cancelled.
        </Banner>
      )}
      {preview.offeredQuoteCount > 0 && (
        <Banner tone="emphasis" icon="pricetag-outline">
          {formatCount(preview.offeredQuoteCount, "open quote")} will be
          withdrawn.
        </Banner>
      )}

      <SectionLabel>Erased for good</SectionLabel>
      <RowGroup>
        {erased.map((content) => (
          <ListRow key={content.title} {...content} tone="danger" />
        ))}
      </RowGroup>

      <SectionLabel>Kept for records</SectionLabel>
      <RowGroup>
        <ListRow {...kept} />
        {preview.isCertNumberRetained && (
          <ListRow
            icon="ribbon-outline"
            tone="emphasis"
            title="Your certificate number"
            subtitle="Your account is suspended, so we keep the number, without your name, to recognize a new application."
          />
        )}
      </RowGroup>
    </>
  );
}
