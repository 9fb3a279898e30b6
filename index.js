import { registerRootComponent } from "expo";

import Root from "@/app/Root";
import { keepListsFilling } from "@/device/lists";

keepListsFilling();
registerRootComponent(Root);
