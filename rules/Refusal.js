/** A "no" worded for the user. `field` names the form field that the message belongs beside. */
export default class Refusal extends Error {
    constructor(message, { field } = {}) {
        super(message);
        this.name = "Refusal";
        this.field = field;
    }
}
