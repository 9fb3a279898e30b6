import NetInfo from "@react-native-community/netinfo";

// Left on, NetInfo's reachability probe calls a Google server every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default NetInfo;
