import OpenTeam from "@/components/teams/OpenTeam";

import RowsReview from "./RowsReview";

/** Takes `teamId`, the `rows` to review, and `typed` if the user typed them one by one. */
export default function ImportReview({ route: { params } }) {
    return (
        <OpenTeam teamId={params.teamId} title="Review players">
            {({ players }) => <RowsReview {...params} players={players} />}
        </OpenTeam>
    );
}
