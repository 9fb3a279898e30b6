import { Component } from "react";

import { StoresContext } from "@/stores/hooks";

import Halted from "./Halted";

/** The stores outlive a screen that crashes, so mounting the screens again returns to the game. */
export default class CrashGuard extends Component {
    static contextType = StoresContext;

    static getDerivedStateFromError = () => ({ crashed: true });

    state = { crashed: false };

    render() {
        if (!this.state.crashed) return this.props.children;
        const isLive = this.context.game.getState().game?.state === "live";
        return (
            <Halted
                title="Something went wrong"
                message="Every play that the scoreboard showed is saved."
                actionLabel={isLive ? "Back to the game" : "Back to Teams"}
                onAction={() => this.setState({ crashed: false })}
            />
        );
    }
}
