import Note from "@/components/base/Note";
import { useSuggestions } from "@/stores/hooks";

export default function PostProblem() {
    const problem = useSuggestions((state) => state.postProblem);
    return problem ? <Note problem>{`Not posted. ${problem} Your draft is kept.`}</Note> : null;
}
