from pydantic import BaseModel


def create_flat_schema(reply_type: type[BaseModel]) -> dict[str, object]:
    """Return the JSON schema of a non-recursive model without `$ref`, which llama.cpp mishandles."""
    schema = reply_type.model_json_schema()
    definitions = schema.pop("$defs", {})

    def inline_references(node: object) -> object:
        if isinstance(node, list):
            return [inline_references(element) for element in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: inline_references(value) for key, value in node.items()}

    return {key: inline_references(value) for key, value in schema.items()}
