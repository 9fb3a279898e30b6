import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "@/components/base/Icon";
import Label from "@/components/base/Label";

import Help from "./help";
import Teams from "./teams";

const Tab = createBottomTabNavigator();

const toneOf = (focused) => (focused ? "primary" : "onSurfaceVariant");

const tabOptions = (title, icon) => ({
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={26} tone={toneOf(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
        <Label kind={focused ? "strong" : "body"} size={14} maxScale={1.2} tone={toneOf(focused)}>
            {title}
        </Label>
    ),
});

export default function Tabs() {
    const { bottom } = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: "below-icon",
                tabBarStyle: { height: 62 + bottom },
            }}
        >
            <Tab.Screen
                name="Teams"
                component={Teams}
                options={tabOptions("Teams", "account-group")}
            />
            <Tab.Screen name="Help" component={Help} options={tabOptions("Help", "help-circle")} />
        </Tab.Navigator>
    );
}
