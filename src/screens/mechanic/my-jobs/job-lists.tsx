import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useJobList } from "../../../api/jobs";
import { useOpenQuotes, usePastQuotes } from "../../../api/mechanic-quotes";
import { PastJobRow } from "../../../components/job/PastJobRow";
import { PagedList } from "../../../components/screen";
import {
  Button,
  RowGroupItem,
  SkeletonCard,
  SkeletonRows,
  StateMessage,
} from "../../../components/ui";
import { AssignedJobCard } from "../common/AssignedJobCard";
import { OpenQuoteCard } from "./OpenQuoteCard";
import { PastQuoteRow } from "./PastQuoteRow";
import { sortAssignedJobs } from "../common/sort-assigned-jobs";

const cardSkeletons = (
  <>
    <SkeletonCard lineCount={3} />
    <SkeletonCard />
  </>
);

function FindWorkButton(): ReactElement {
  const navigation = useNavigation();

  return (
    <Button
      label="Find work"
      variant="secondary"
      onPress={() => navigation.navigate("Drawer", { screen: "Home" })}
    />
  );
}

export function ActiveJobList(): ReactElement {
  const jobs = useJobList("active");

  return (
    <PagedList
      query={jobs}
      items={jobs.data && sortAssignedJobs(jobs.data)}
      layout="cards"
      renderItem={({ item, index }) => (
        <AssignedJobCard job={item} isHighlighted={index === 0} />
      )}
      keyExtractor={(job) => job.id}
      skeleton={cardSkeletons}
      emptyState={
        <StateMessage
          icon="construct-outline"
          title="No active jobs"
          message="A job that you accept or are hired for stays here until it is paid."
        >
          <FindWorkButton />
        </StateMessage>
      }
    />
  );
}

export function OpenQuoteList(): ReactElement {
  const quotes = useOpenQuotes();

  return (
    <PagedList
      query={quotes}
      items={quotes.data}
      layout="cards"
      renderItem={({ item }) => <OpenQuoteCard quote={item} />}
      keyExtractor={(quote) => quote.id}
      skeleton={cardSkeletons}
      emptyState={
        <StateMessage
          icon="pricetags-outline"
          title="No open quotes"
          message="A quote that you send waits here until the operator decides."
        >
          <FindWorkButton />
        </StateMessage>
      }
    />
  );
}

export function PastJobList(): ReactElement {
  const jobs = useJobList("past");

  return (
    <PagedList
      query={jobs}
      items={jobs.data}
      layout="rows"
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={item === jobs.data?.at(-1)}>
          <PastJobRow job={item} />
        </RowGroupItem>
      )}
      keyExtractor={(job) => job.id}
      skeleton={<SkeletonRows rowCount={5} />}
      emptyState={
        <StateMessage
          icon="time-outline"
          title="No past jobs"
          message="Paid and cancelled jobs are kept here, with what you earned."
        >
          <FindWorkButton />
        </StateMessage>
      }
    />
  );
}

export function PastQuoteList(): ReactElement {
  const quotes = usePastQuotes();

  return (
    <PagedList
      query={quotes}
      items={quotes.data}
      layout="rows"
      renderItem={({ item, index }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={item === quotes.data?.at(-1)}
        >
          <PastQuoteRow quote={item} />
        </RowGroupItem>
      )}
      keyExtractor={(quote) => quote.id}
      skeleton={<SkeletonRows rowCount={5} />}
      emptyState={
        <StateMessage
          icon="pricetags-outline"
          title="No past quotes"
          message="A quote that is withdrawn or not hired is kept here, with the reason."
        >
          <FindWorkButton />
        </StateMessage>
      }
    />
  );
}
