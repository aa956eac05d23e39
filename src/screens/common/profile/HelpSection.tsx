import type { ReactElement } from "react";
import { ExternalLink } from "../../../components/links/ExternalLink";
import { HELP_LINKS } from "../../../components/links/help-links";
import { ListRow, RowGroup, SectionLabel } from "../../../components/ui";

export function HelpSection(): ReactElement | null {
  if (HELP_LINKS.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel>Help and legal</SectionLabel>
      <RowGroup>
        {HELP_LINKS.map(({ title, icon, target }) => (
          <ExternalLink
            key={title}
            target={target}
            renderControl={(openLink) => (
              <ListRow icon={icon} title={title} onPress={openLink} />
            )}
          />
        ))}
      </RowGroup>
    </>
  );
}
