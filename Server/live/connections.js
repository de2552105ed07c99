/** This process's signed-in sockets, found by the topics that they listen to. */
export class Connections {
  #byTopic = new Map();

  join(connection, topic) {
    if (!this.#byTopic.has(topic)) this.#byTopic.set(topic, new Set());
    this.#byTopic.get(topic).add(connection);
    connection.topics.add(topic);
  }

  leave(connection, topic) {
    const listeners = this.#byTopic.get(topic);
    listeners?.delete(connection);
    if (listeners?.size === 0) this.#byTopic.delete(topic);
    connection.topics.delete(topic);
  }

  leaveAll(connection) {
    for (const topic of connection.topics) this.leave(connection, topic);
  }

  has(topic) {
    return this.#byTopic.has(topic);
  }

  on(topic) {
    return [...(this.#byTopic.get(topic) ?? [])];
  }
}
