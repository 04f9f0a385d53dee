import json
from dataclasses import dataclass
from html.parser import HTMLParser


@dataclass
class Element:
    tag: str
    attributes: dict[str, str | None]
    first_text: str | None = None


class Page(HTMLParser):
    """The elements of an HTML response, in document order."""

    def __init__(self, response):
        super().__init__()
        self.elements = []
        self.feed(response.text)

    def handle_starttag(self, tag, attributes):
        self.elements.append(Element(tag, dict(attributes)))

    def handle_data(self, data):
        if self.elements and self.elements[-1].first_text is None:
            self.elements[-1].first_text = data

    def list_attributes(self, tag, name):
        return [
            element.attributes[name]
            for element in self.elements
            if element.tag == tag and name in element.attributes
        ]

    def get_text(self, tag):
        return next(element.first_text for element in self.elements if element.tag == tag)

    def get_meta(self, name):
        return next(
            element.attributes["content"]
            for element in self.elements
            if element.attributes.get("property") == name
        )

    def get_first_page(self):
        return json.loads(self.get_text("script"))["firstPage"]
