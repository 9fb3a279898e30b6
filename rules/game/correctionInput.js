import * as z from "zod";

import { reasonInput } from "../inputs";

/** The form of any change to a play. The game's own rules check the marks. */
export const correctionInput = z.looseObject({ reason: reasonInput });
