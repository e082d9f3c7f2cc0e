// Typed access to the top-level fields of a JSON document. It also keeps simdjson's 5 MB header in one source file.

#pragma once

#include <memory>
#include <optional>
#include <span>
#include <string>
#include <string_view>

namespace afterroom {

// Text that is not a JSON object in valid UTF-8 behaves as an object without fields.
// A field of another type counts as absent.
class JsonObject {
 public:
  explicit JsonObject(std::string_view json);
  ~JsonObject();

  std::optional<std::string> get_string(std::string_view key) const;
  std::optional<double> get_number(std::string_view key) const;
  bool is_true(std::string_view key) const;

  // Returns false unless the field is an array of exactly `numbers.size()` numbers.
  bool read_numbers(std::string_view key, std::span<float> numbers) const;

 private:
  struct Document;
  std::unique_ptr<Document> document_;
};

}  // namespace afterroom
