import HelpArticle from "../helpArticle";
import Suggestions from "../suggestions";
import Tour from "../tour";

export default { Tour, HelpArticle, Suggestions };
