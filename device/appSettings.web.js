import Refusal from "@/rules/Refusal";

export async function openSettings() {
    throw new Refusal("In a browser, use the site settings beside the address bar.");
}
