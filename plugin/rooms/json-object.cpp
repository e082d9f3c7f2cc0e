#include "rooms/json-object.hpp"

#include <simdjson.h>

namespace afterroom {

struct JsonObject::Document {
  simdjson::dom::parser parser;
  // A parse error propagates to every lookup on this result.
  simdjson::simdjson_result<simdjson::dom::element> root;
};

JsonObject::JsonObject(std::string_view json) : document_(std::make_unique<Document>()) {
  document_->root = document_->parser.parse(simdjson::padded_string(json));
}

JsonObject::~JsonObject() = default;

std::optional<std::string> JsonObject::get_string(std::string_view key) const {
  std::string_view text;
  if (document_->root[key].get(text) != simdjson::SUCCESS) return std::nullopt;
  return std::string(text);
}

std::optional<double> JsonObject::get_number(std::string_view key) const {
  double number = 0;
  if (document_->root[key].get(number) != simdjson::SUCCESS) return std::nullopt;
  return number;
}

bool JsonObject::is_true(std::string_view key) const {
  bool value = false;
  return document_->root[key].get(value) == simdjson::SUCCESS && value;
}

bool JsonObject::read_numbers(std::string_view key, std::span<float> numbers) const {
  simdjson::dom::array array;
  if (document_->root[key].get(array) != simdjson::SUCCESS || array.size() != numbers.size()) return false;

  std::size_t index = 0;
  for (const simdjson::dom::element element : array) {
    double number = 0;
    if (element.get(number) != simdjson::SUCCESS) return false;
    numbers[index++] = static_cast<float>(number);
  }
  return true;
}

}  // namespace afterroom
